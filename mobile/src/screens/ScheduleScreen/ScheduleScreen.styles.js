import { makeStyles } from '../../theme';

const LANE = 24;

export const useStyles = makeStyles(({ colors, radius, space, tones }) => ({
  fill: { flex: 1 },
  thumb: { width: 36, height: 36, borderRadius: radius.field },
  item: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
  },
  card: { gap: space(2), paddingVertical: space(3) },
  weeks: { flexDirection: 'row', marginTop: space(1) },
  track: { height: LANE },
  cells: { flexDirection: 'row', gap: 1, height: LANE },
  cell: {
    flex: 1,
    borderRadius: 2,
    backgroundColor: colors.control,
    opacity: 0.16,
  },
  weekend: { opacity: 0.32 },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  span: {
    minHeight: 44,
    paddingVertical: space(1),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
  },
  swatch: { width: 18, height: 12, borderRadius: 4 },
  // Told apart by fill and border as well as by colour.
  booked: { backgroundColor: tones.good.text },
  requested: {
    backgroundColor: tones.waiting.wash,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: tones.waiting.text,
  },
  blocked: {
    backgroundColor: tones.bad.wash,
    borderWidth: 1.5,
    borderColor: tones.bad.text,
  },
  reserved: {
    backgroundColor: tones.info.wash,
    borderWidth: 1.5,
    borderStyle: 'dotted',
    borderColor: tones.info.text,
  },
  turnaround: { backgroundColor: colors.control },
}));
