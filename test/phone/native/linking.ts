/** iOS's word on the link that opened the app. */
export default { getLinkingURL: () => globalThis.openedWith };
