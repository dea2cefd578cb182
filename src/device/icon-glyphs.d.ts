// The build writes it, and types are also checked without one.
declare module '*/icons/glyphs.json' {
  const codePoints: Record<string, number>;
  export default codePoints;
}
