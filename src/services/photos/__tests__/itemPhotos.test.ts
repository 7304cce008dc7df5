import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addPhoto, addSet } from '../../../../test/factories';
import { FAULT_MODES, injectEveryFault } from '../../../../test/faultInjection';
import { findOwnedSet, saveOwnedSets } from '../../../database/ownedSetRepository';
import { addItemPhotos, deleteItemPhoto, listItemPhotos, saveWithPhotos } from '../itemPhotos';
import { getPhotoUri, PHOTO_DIRECTORY, removeUnreferencedPhotoFiles } from '../photoFiles';
import { pickPhotos } from '../pickPhotos';

async function pickLibraryPhotos(context: TestContext, ...contents: string[]) {
  context.fakes.photoPicker.nextPhotos = contents.map((content) => ({ name: 'original.jpg', content }));
  const result = await pickPhotos(context, 'photoLibrary');
  return result.status === 'picked' ? result.photos : [];
}

function listStoredFiles(context: TestContext): Promise<string[]> {
  return context.files.listDirectory(getPhotoUri(context, PHOTO_DIRECTORY));
}

async function readItemPhotos(context: TestContext, ownerId: string): Promise<string[]> {
  const photos = await listItemPhotos(context, ownerId);
  return Promise.all(photos.map(({ uri }) => context.files.readText(uri)));
}

describe('pickPhotos', () => {
  it('resizes each photo to 2,048 pixels and removes the original, which holds the GPS metadata', async () => {
    const context = await createTestContext();

    await pickLibraryPhotos(context, 'front');

    const [request] = context.fakes.imageProcessor.resizeRequests;
    expect(request?.maxEdgePixels).toBe(2_048);
    expect(await context.files.getInfo(request?.sourceUri ?? '')).toBeNull();
  });

  it('requests only the permission of its source, and opens no picker after a denial', async () => {
    const context = await createTestContext();
    context.fakes.permissions.answers.camera = 'denied';

    expect(await pickPhotos(context, 'camera')).toEqual({ status: 'denied' });
    expect(context.fakes.permissions.requestedKinds).toEqual(['camera']);
    expect(context.fakes.photoPicker.requests).toEqual([]);
  });
});

describe('the photos of an item', () => {
  it('are stored in the order of selection, and leave the cache', async () => {
    const context = await createTestContext();
    const { id } = await addSet(context, '10281-1');
    const photos = await pickLibraryPhotos(context, 'front', 'back');

    await addItemPhotos(context, { ownerId: id, photos });

    expect(await readItemPhotos(context, id)).toEqual(['front', 'back']);
    expect(await Promise.all(photos.map(({ uri }) => context.files.getInfo(uri)))).toEqual([null, null]);
  });

  it('can be deleted when the file is missing', async () => {
    const context = await createTestContext();
    const { id } = await addSet(context, '10281-1');
    const photo = await addPhoto(context, id);
    const uri = getPhotoUri(context, photo.filePath);
    await context.files.remove(uri);

    await deleteItemPhoto(context, { ownerId: id, photo: { id: photo.id, uri } });

    expect(await listItemPhotos(context, id)).toEqual([]);
  });

  it('leave no row and no file when one copy fails', async () => {
    const context = await createTestContext();
    const { id } = await addSet(context, '10281-1');
    const photos = await pickLibraryPhotos(context, 'front', 'back');
    await context.files.remove(photos[1]?.uri ?? '');

    await expect(addItemPhotos(context, { ownerId: id, photos })).rejects.toThrow();

    expect([await listItemPhotos(context, id), await listStoredFiles(context)]).toEqual([[], []]);
  });

  it.each(FAULT_MODES)('change together with their item or not at all, at every fault (%s)', async (mode) => {
    await injectEveryFault(mode, {
      async prepare(context) {
        const ownedSet = await addSet(context, '10281-1', { notes: 'old' });
        await addPhoto(context, ownedSet.id, 'old');
        const previousPhotos = await listItemPhotos(context, ownedSet.id);
        return { ownedSet, previousPhotos, photos: await pickLibraryPhotos(context, 'new') };
      },
      perform: (context, { ownedSet, ...changes }) =>
        saveWithPhotos(context, changes, async (transaction) => {
          await saveOwnedSets(transaction, [{ ...ownedSet, notes: 'new' }]);
          return ownedSet.id;
        }),
      async verify(context, { ownedSet: { id } }) {
        await removeUnreferencedPhotoFiles(context);
        expect(await readItemPhotos(context, id)).toEqual([
          (await findOwnedSet(context.database, id))?.notes,
        ]);
        expect(await listStoredFiles(context)).toHaveLength(1);
      },
    });
  });
});
