// A picked photo is a data uri here, and is saved and dropped with whatever holds it.
export const holdPhoto = async (photo) => photo;
export const heldUri = (photo) => photo.uri;
export async function sweepHeldPhotos() {}
