// A phone's camera decodes QR codes itself; only the browser's twin has anything to set up.
export {};
