/** What someone accepts before signing by autograph. Their statement holds these very words. */
export const CONSENT = {
  es: 'He leído los documentos de este sobre y los firmo con mi firma autógrafa. Acepto que es una firma electrónica simple, que no es una e.firma, y que expresa mi consentimiento en el carácter que se me indica. La dirección de correo con la que entré es mía.',
  en: 'I have read the documents of this envelope and I sign them with my autograph. I accept that this is a simple electronic signature, not an e.firma, and that it expresses my consent in the character stated for me. The e-mail address that I signed in with is mine.',
} as const;
