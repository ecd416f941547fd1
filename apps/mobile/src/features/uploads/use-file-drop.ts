import type { PickedFile } from './pickers'

/** Returns whether files are being dragged over the window. Only the web supports dropping. */
export const useFileDrop: (onDrop: (files: PickedFile[]) => void) => boolean = () => false
