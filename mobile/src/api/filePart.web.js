/** A picked photo is a data uri here, so that it survives a reload in a draft. */
export async function filePart(uri) {
  const bytes = Uint8Array.from(atob(uri.split(',')[1]), (character) =>
    character.charCodeAt(0),
  );
  return new File([bytes], 'photo.jpg', { type: 'image/jpeg' });
}
