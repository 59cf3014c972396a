import { showToast } from './toast';

/** `request` opens a page outside the app; the user is told when nothing could open it. */
export function reportOpenFailure(request: Promise<unknown>): void {
  request.catch(() => showToast('That page couldn’t be opened.', { tone: 'error' }));
}
