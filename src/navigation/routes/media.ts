import { MediaCaptureScreen } from '../../screens/media/MediaCaptureScreen';
import { MediaGalleryScreen } from '../../screens/media/MediaGalleryScreen';
import { MediaViewerScreen } from '../../screens/media/MediaViewerScreen';
import { StorageScreen } from '../../screens/media/StorageScreen';
import type { RouteDefinition } from '../routeDefinition';

export const mediaRoutes: RouteDefinition[] = [
  {
    kind: 'signedIn',
    name: 'MediaCapture',
    path: 'orders/:orderId/capture',
    component: MediaCaptureScreen,
    permissions: ['addMedia'],
  },
  { kind: 'signedIn', name: 'MediaGallery', path: 'orders/:orderId/media', component: MediaGalleryScreen },
  {
    kind: 'signedIn',
    name: 'MediaViewer',
    path: 'orders/:orderId/media/:mediaId',
    component: MediaViewerScreen,
  },
  {
    kind: 'signedIn',
    name: 'Storage',
    path: 'settings/storage',
    component: StorageScreen,
    permissions: ['addMedia'],
  },
];
