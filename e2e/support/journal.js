/** Writes a note on an open Journal screen. */
export async function addNote(app, text, { photo } = {}) {
  await app.tap('Add a note');
  await app.fill('What did you notice?', text);
  if (photo) {
    await app.tap('Add a photo');
    await app.choosePhotos(() => app.tap('Choose from library'));
    await app.control('Remove photo 1').waitFor();
  }
  await app.tap('Save note');
}
