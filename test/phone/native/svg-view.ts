/** Nothing draws here, so any drawing comes out as the same real PNG. */
export default {
  async toDataURL(_view, _options, callback) {
    const { autographPng } = await globalThis.outside.backend();
    callback(Buffer.from(autographPng()).toString('base64'));
  },
};
