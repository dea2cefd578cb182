import { base64 } from '@scure/base';
import { around, clearOf, dragged } from '@viewer/box-geometry';
import { findMatches, patternFor } from '@viewer/matches';
import { MIN_ZOOM, PART_BYTES } from '@viewer/protocol';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Component } from 'react';
import { Text, View } from 'react-native';

const PAGE_PIXELS = 400;
const BUNDLE = 'file:///bundle/';

/** Stands in for `Asset.fromModule` of expo-asset. A pack's module is its file's name. */
export const viewerAsset = module => ({
  downloadAsync: async () => ({
    localUri: BUNDLE + (typeof module === 'string' ? module : 'viewer.html'),
  }),
});

/** Stands in for expo-file-system/legacy, over real files. */
export async function readAsStringAsync(uri, { encoding, position, length } = {}) {
  if (uri === `${BUNDLE}viewer.html`) return '<!doctype html>';
  const bytes = uri.startsWith(BUNDLE) ? Buffer.from(uri) : readFileSync(fileURLToPath(uri));
  return bytes.toString(encoding, position, position + length);
}

/**
 * Stands in for react-native-webview with the viewer page in it. It reads the whole file through
 * the app by the viewer's protocol, and shows the current page's text as poppler finds it.
 */
export class WebView extends Component {
  state = { pages: [], page: 1, boxes: [] };
  heard = [];
  received = Buffer.alloc(0);

  componentDidMount() {
    setImmediate(() => this.tell({ type: 'ready' }));
  }

  tell(message) {
    this.props.onMessage({ nativeEvent: { data: JSON.stringify(message) } });
  }

  postMessage(text) {
    const message = JSON.parse(text);
    this.heard.push(message);
    if (message.type === 'go-to') this.move({ page: message.page });
    if (message.type === 'find' && patternFor(message.query)) this.find(message.query);
    if (message.type === 'boxes') this.setState({ boxes: message.boxes.items });
    if (message.type === 'add-box') this.addBox();
    if (message.type === 'move-box') this.moveBox(message);
    if (message.type === 'reveal-box') this.move({ page: this.box(message.id).page });
    if (message.type === 'open') this.opened = message;
    // Only a test asks for a pack, and only once the file is read.
    if (message.type === 'part' && this.state.pages.length > 0) return;
    if (message.type === 'part') {
      this.received = Buffer.concat([this.received, base64.decode(message.bytes)]);
    }
    if (message.type === 'open' || message.type === 'part') this.readOn();
  }

  readOn() {
    const offset = this.received.length;
    const length = Math.min(PART_BYTES, this.opened.size - offset);
    if (length > 0) return this.tell({ type: 'read', id: offset, offset, length });
    const text = execFileSync('pdftotext', ['-', '-'], { input: this.received, encoding: 'utf8' });
    this.move({ pages: text.split('\f').slice(0, -1), page: this.opened.page });
  }

  find(query) {
    const runs = this.state.pages.map(str => ({ str, hasEOL: true }));
    const total = findMatches(runs, patternFor(query)).length;
    const pagesWithoutText = runs.filter(({ str }) => !str.trim()).length;
    const current = Math.min(1, total);
    this.tell({ type: 'found', query, current, total, pagesWithoutText, isComplete: true });
  }

  box(id) {
    return this.state.boxes.find(box => box.id === id);
  }

  addBox() {
    const taken = this.state.boxes.map(({ area }) => area);
    const area = clearOf(around({ x: 0.5, y: 0.5 }, 0.4, 0.1), taken);
    this.tell({ type: 'box-added', page: this.state.page, area });
  }

  moveBox({ id, by }) {
    const step = { x: by.x / PAGE_PIXELS, y: by.y / PAGE_PIXELS };
    this.tell({ type: 'box-changed', id, area: dragged(this.box(id).area, 'move', step) });
  }

  move(changes) {
    this.setState(changes, () => {
      const { page, pages } = this.state;
      this.tell({
        type: 'position',
        page,
        pageCount: pages.length,
        zoom: MIN_ZOOM,
        canZoomIn: true,
      });
    });
  }

  render() {
    const { pages, page } = this.state;
    const boxes = this.state.boxes.filter(box => box.page === page);
    return (
      <View testID="viewer">
        <Text>{pages[page - 1]}</Text>
        {boxes.map(({ id, title, caption }) => (
          <Text key={id}>{`${title}, ${caption}`}</Text>
        ))}
      </View>
    );
  }
}
