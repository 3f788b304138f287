export {};

declare module '../navigation' {
  interface StackParams {
    MediaCapture: { orderId: string; itemId?: string };
    MediaGallery: { orderId: string };
    MediaViewer: { orderId: string; mediaId: string };
    Storage: undefined;
  }
}
