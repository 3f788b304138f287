import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { OrderMediaCard } from '../../../src/containers/media/OrderMediaCard';
import { MediaGalleryScreen } from '../../../src/screens/media/MediaGalleryScreen';
import { MediaViewerScreen } from '../../../src/screens/media/MediaViewerScreen';
import { pressControl } from '../../support/interactions';
import { buildMedia } from '../../support/media';
import { buildItem, buildOrder } from '../../support/records';
import { renderMediaScreen } from './renderMediaScreen';

const ITEM = buildItem({ kind: 'Wool', labelCode: '1042-1' });
const EMPTY_ORDER = buildOrder({ items: [ITEM] });
const PHOTO = buildMedia(EMPTY_ORDER, { id: 'abcdef01', itemId: ITEM.id });
const VIDEO = buildMedia(EMPTY_ORDER, {
  itemId: ITEM.id,
  kind: 'video',
  phase: 'after',
  durationSeconds: 12,
});
const ORDER = { ...EMPTY_ORDER, media: [PHOTO, VIDEO] };

function renderViewer(mediaId: string, options = {}) {
  return renderMediaScreen(MediaViewerScreen, ORDER, { params: { mediaId }, ...options });
}

describe('order card', () => {
  test('counts the tiles that do not fit', async () => {
    const order = { ...ORDER, media: Array.from({ length: 5 }, () => buildMedia(ORDER)) };
    await renderMediaScreen(() => <OrderMediaCard order={order} />, order);

    expect(screen.getByText('+4')).toBeOnTheScreen();
  });

  test('is hidden from accounting while the order has no media', async () => {
    await renderMediaScreen(() => <OrderMediaCard order={EMPTY_ORDER} />, EMPTY_ORDER, {
      role: 'accounting',
    });

    expect(screen.queryByText('Photos and videos')).toBeNull();
  });
});

describe('gallery', () => {
  test('without media says what to do', async () => {
    const { navigations } = await renderMediaScreen(MediaGalleryScreen, EMPTY_ORDER);

    await pressControl('Add photo or video');

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
    expect(navigations).toMatchObject([{ name: 'MediaCapture', params: { orderId: ORDER.id } }]);
  });

  test('groups by item and opens the viewer', async () => {
    const { navigations } = await renderMediaScreen(MediaGalleryScreen, ORDER);

    await pressControl('Video, After');

    expect(screen.getByRole('heading', { name: '1042-1 · Wool' })).toBeOnTheScreen();
    expect(navigations).toMatchObject([{ name: 'MediaViewer', params: { mediaId: VIDEO.id } }]);
  });
});

describe('viewer', () => {
  test('replaces the expired link of a cached order', async () => {
    await renderViewer(VIDEO.id, {
      setUpServer: (server) =>
        server.on('GET /orders/*/media', () => ({ items: [{ ...VIDEO, url: '/fresh' }] })),
    });

    await waitFor(() =>
      expect(screen.getByLabelText('Video, After').props.player.uri).toBe('https://kirkit.test/fresh'),
    );
  });

  test('Next moves on to the video and plays it', async () => {
    await renderViewer(PHOTO.id);

    await pressControl('Next');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Video, After').props.player.play).toHaveBeenCalled();
  });

  test.each([
    [false, '2 of 2'],
    [true, '1 of 2'],
  ])('a swipe with zoom=%s shows %s', async (isZoomed, expected) => {
    await renderViewer(PHOTO.id);
    if (isZoomed) await pressControl('Zoom in');

    await act(async () => fireGestureHandler(getByGestureTestId('photo-pan'), [{ translationX: -200 }]));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a video that fails says so', async () => {
    await renderViewer(VIDEO.id);

    act(() => screen.getByLabelText('Video, After').props.player.emitStatus('error'));

    expect(screen.getByText(/This video could not be played/)).toBeOnTheScreen();
  });

  test('shares the file under its label code', async () => {
    const { mediaDevice } = await renderViewer(PHOTO.id);

    await pressControl('Share');

    expect(mediaDevice.shareMedia).toHaveBeenCalledWith({
      url: 'https://kirkit.test/media/abcdef01/file?expires=1',
      fileName: '1042-1-before-abcdef.jpeg',
      mimeType: 'image/jpeg',
    });
  });

  test('deletes after confirmation and shows the next file', async () => {
    await renderViewer(PHOTO.id);

    await pressControl('Delete');
    await pressControl('Delete');

    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });

  test('offers field staff no Delete', async () => {
    await renderViewer(PHOTO.id, { role: 'field' });

    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('says when the file is gone', async () => {
    await renderViewer('deleted');

    expect(screen.getByText('This file has been deleted.')).toBeOnTheScreen();
  });
});
