/** Runs of letters by their first code, where the encoding differs from ASCII. */
const RUNS: Record<number, string> = {
  39: '’',
  96: '‘',
  161: "¡¢£⁄¥ƒ§¤'“«‹›ﬁﬂ",
  177: '–†‡·',
  182: '¶•‚„”»…‰',
  191: '¿',
  193: '`´ˆ˜¯˘˙¨',
  202: '˚¸',
  205: '˝˛ˇ—',
  225: 'Æ',
  227: 'ª',
  232: 'ŁØŒº',
  241: 'æ',
  245: 'ı',
  248: 'łøœß',
};

/** PDF's StandardEncoding: the letter of each code. One without a letter draws nothing. */
export const STANDARD_ENCODING: string[] = Array.from({ length: 256 }, (_, code) =>
  code >= 32 && code < 127 ? String.fromCharCode(code) : ' ',
);
for (const [first, letters] of Object.entries(RUNS)) {
  STANDARD_ENCODING.splice(Number(first), letters.length, ...letters);
}
