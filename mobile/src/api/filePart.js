/** React Native's FormData streams a file from its uri. */
export const filePart = async (uri) => ({
  uri,
  name: 'photo.jpg',
  type: 'image/jpeg',
});
