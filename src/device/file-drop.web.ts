import { fromEvent } from 'file-selector';
import type { FileDropTarget } from './file-drop-target';
import type { LocalFile } from './files-shared';
import { holdFile } from './files.web';
import { hasDialog } from './keyboard.web';

let targets: FileDropTarget[] = [];
/** How many nested elements the files are over. */
let depth = 0;

/** The last one takes the whole window. Under a dialog, a drop would change what it asks about. */
function currentTarget(): FileDropTarget | undefined {
  return hasDialog() ? undefined : targets.at(-1);
}

function localFileOf(blob: File): LocalFile {
  return holdFile({ name: blob.name, size: blob.size, uri: URL.createObjectURL(blob), blob });
}

/** A frame keeps a drag's events to itself, until the target has been shown over it. */
export function showDropTarget(isOver: boolean): void {
  for (const target of targets) target.onHover(isOver && target === currentTarget());
}

function setDepth(next: number): void {
  depth = Math.max(0, next);
  showDropTarget(depth > 0);
}

function onFileDrag(
  type: 'dragenter' | 'dragleave' | 'dragover' | 'drop',
  listener: (event: DragEvent, transfer: DataTransfer) => void,
): void {
  window.addEventListener(type, event => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Even with no target: the browser would leave the app to show the file.
    event.preventDefault();
    listener(event, event.dataTransfer);
  });
}

// A drag that ends over a frame sends no word of it, and the pointer moves only once it has ended.
window.addEventListener('pointermove', () => setDepth(0));
onFileDrag('dragenter', () => setDepth(depth + 1));
onFileDrag('dragleave', () => setDepth(depth - 1));
onFileDrag('dragover', (_, transfer) => {
  transfer.dropEffect = currentTarget() ? 'copy' : 'none';
});
onFileDrag('drop', event => {
  const target = currentTarget();
  setDepth(0);
  if (!target) return;
  // A folder gives the files inside it.
  void fromEvent(event).then(found => {
    const files = found.filter(each => each instanceof File);
    if (files.length > 0) target.onFiles(files.map(localFileOf));
  });
});

export function acceptDrops(target: FileDropTarget): () => void {
  targets = [...targets, target];
  return () => {
    targets = targets.filter(other => other !== target);
    target.onHover(false);
  };
}
