/** A blob's address dies with the page, and JPEG would turn transparent parts black. */
export async function keepPhoto({ canvas }, compress) {
  const context = canvas.getContext('2d');
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', compress);
}
