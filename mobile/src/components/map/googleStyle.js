import { mapColors } from '../../theme/mapColors';

const painted = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

/** Google's map in the app's colours, without the shops that would compete with our pins. */
export function googleStyle(theme) {
  const colors = mapColors(theme);
  return [
    painted('all', 'geometry', colors.land),
    painted('all', 'labels.text.fill', colors.district),
    painted('all', 'labels.text.stroke', colors.land),
    painted('administrative.locality', 'labels.text.fill', colors.town),
    painted('road', 'geometry', colors.road),
    painted('water', 'geometry', colors.water),
    { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  ];
}
