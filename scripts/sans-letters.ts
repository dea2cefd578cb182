/**
 * Arial's letters, in runs by their first glyph number. A PDF that leaves Arial out may name its
 * letters by these, and pdf.js then draws whichever glyph of ours has that number.
 */
const ARIAL_RUNS: Record<number, string> = {
  3: String.fromCharCode(...Array.from({ length: 95 }, (_, at) => 32 + at)),
  98: 'ÄÅÇÉÑÖÜáàâäãåçéèêëíìîïñóòôöõúùûü†°¢£§•¶ß®©™´¨≠ÆØ∞±≤≥¥µ∂∑∏π∫ªº\u2126æø¿¡¬√ƒ≈∆«»…',
  172: 'ÀÃÕŒœ–—“”‘’÷◊ÿŸ⁄€‹›ﬁﬂ‡∙‚„‰ÂÊÁËÈÍÎÏÌÓÔÒÚÛÙıˆ˜ˉ˘˙˚¸˝˛ˇŁłŠšŽž¦ÐðÝýÞþ−×¹²³½¼¾₣',
  246: 'ĞğİŞşĆćČčđ¯·ĂăĄąĎďĐĘęĚěĹĺĽľĿŀŃńŇňŐőŔŕŘřŚśŢţŤťŮůŰűŹźŻżΓΘΦαδεστφ‗‼ⁿ₧←↑',
  570: 'АБВГДЕЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯабвгдежзийклмнопрстуфхцчшщъыьэюя',
};

/** Other glyphs start here, far past those runs: a wrong letter is worse than a missing one. */
export const FIRST_UNNUMBERED = 5000;

export const ARIAL_NUMBERS: ReadonlyMap<number, number> = new Map(
  Object.entries(ARIAL_RUNS).flatMap(([first, run]) =>
    Array.from(run, (letter, at) => [letter.charCodeAt(0), Number(first) + at] as const),
  ),
);

/** Latin, Greek and Cyrillic as Europe writes them, and their signs. */
const OTHER_LETTERS = /[\xa0-ſǺ-ǿȘ-ț\u037e-ώЀ-џѲѳҐґẀ-ẅỲỳ‐-⁄⁴-⁸₤℅ℓ№℮⅛-⅞→-↨∂-≥⌂-⌡─-♫\uf001\uf002]/;

export function isSansLetter(code: number): boolean {
  return (
    ARIAL_NUMBERS.has(code) || (code <= 0xffff && OTHER_LETTERS.test(String.fromCharCode(code)))
  );
}
