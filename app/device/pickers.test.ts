import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { pickPdfs, pickPhotos, takePhoto } from './pickers';
import { memoryFs } from './testing/memoryFs';

const pickDocuments = pick as jest.Mock;
const copyDocument = keepLocalCopy as jest.Mock;

test('photos are asked for compressed, and no more than there is room for', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({
    assets: [{ uri: 'file:///a.jpg', fileName: 'a.jpg' }],
  });

  expect(await pickPhotos(3)).toEqual({
    outcome: 'picked',
    files: [{ uri: 'file:///a.jpg', name: 'a.jpg' }],
  });
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    maxWidth: 2048,
    maxHeight: 2048,
    quality: 0.8,
    selectionLimit: 3,
  });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others' }, 'failed'],
  [{}, 'failed'],
] as const)("the camera's answer %j reads as %s", async (answer, outcome) => {
  jest.mocked(launchCamera).mockResolvedValueOnce(answer);
  expect(await takePhoto()).toEqual({ outcome });
});

test("a provider's PDF is copied to the phone and keeps its name", async () => {
  pickDocuments.mockResolvedValueOnce([
    { uri: 'content://drive/1', name: 'Plan.pdf' },
  ]);
  copyDocument.mockResolvedValueOnce([
    { status: 'success', localUri: 'file:///cache/1.pdf' },
  ]);

  expect(await pickPdfs()).toEqual({
    outcome: 'picked',
    files: [{ uri: 'file:///cache/1.pdf', name: 'Plan.pdf' }],
  });
});

test('when one PDF cannot be fetched, the copies already made are removed', async () => {
  memoryFs.files.set('/cache/1.pdf', Uint8Array.of(1));
  pickDocuments.mockResolvedValueOnce([
    { uri: 'content://drive/1' },
    { uri: 'content://drive/2' },
  ]);
  copyDocument
    .mockResolvedValueOnce([
      { status: 'success', localUri: 'file:///cache/1.pdf' },
    ])
    .mockResolvedValueOnce([{ status: 'error', copyError: 'offline' }]);

  expect(await pickPdfs()).toEqual({ outcome: 'failed' });
  expect(memoryFs.files.size).toBe(0);
});

test('closing the document picker is not a failure', async () => {
  pickDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await pickPdfs()).toEqual({ outcome: 'cancelled' });
});
