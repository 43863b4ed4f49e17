import { Overlays } from './Overlays';
import { SheetFrame } from './SheetFrame';

export function Sheet({ visible, ...props }) {
  return visible ? <SheetFrame above={<Overlays />} {...props} /> : null;
}
