import { Icon, Panel, Row, Sheet, Text } from '../../../components/ui';
import { appVersion } from '../../../config';
import { openPage } from '../../../services/links';

const CREDITS = [
  {
    title: 'GeoNames',
    subtitle: 'An extract of its place names, CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    title: 'Natural Earth',
    subtitle: 'Outlines on the web map, public domain',
    url: 'https://www.naturalearthdata.com',
  },
  {
    title: 'OpenStreetMap contributors',
    subtitle: 'Time zone borders, ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'Ionicons',
    subtitle: 'Icons, MIT licence',
    url: 'https://ionic.io/ionicons',
  },
  {
    title: 'IconPark by ByteDance',
    subtitle: 'Drawings in the demo listings, Apache 2.0',
    url: 'https://github.com/bytedance/IconPark',
  },
];

export function AboutSheet(props) {
  return (
    <Sheet title="About and credits" {...props}>
      <Text color="quiet">
        Baby Gear {appVersion} is built on open data and artwork.
      </Text>
      <Panel flush>
        {CREDITS.map(({ url, ...credit }) => (
          <Row
            key={url}
            {...credit}
            trailing={<Icon name="open-outline" size={18} color="quiet" />}
            onPress={() => openPage(url)}
          />
        ))}
      </Panel>
    </Sheet>
  );
}
