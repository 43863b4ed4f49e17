import { useNavigation } from '@react-navigation/native';
import { useContext, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { OtherGear } from '../../../components/booking/OtherGear';
import { PriceBar } from '../../../components/booking/PriceBar';
import { RentalDates } from '../../../components/booking/RentalDates';
import { freeDays, useRental } from '../../../components/booking/useRental';
import { BottomBar, Screen, ScreenScroll } from '../../../components/layout';
import { TryPanel } from '../../../components/trials/TryPanel';
import { Verdicts } from '../../../components/trials/Verdicts';
import { Button, Notice, Section, Stack } from '../../../components/ui';
import { RevealContext } from '../../../components/ui/RevealingScroll';
import { ItemStatus, StoreStatus } from '../../../generated/enums';
import { addToBasket, useBasket } from '../../../state/basket';
import { formatMoneyShort } from '../../../utils/money';
import { plural } from '../../../utils/text';
import { PHOTO_HEIGHT, useStyles } from '../ItemScreen.styles';
import { Controls } from './Controls';
import { Facts } from './Facts';
import { Gallery } from './Gallery';
import { StorePanel } from './StorePanel';
import { Summary } from './Summary';
import { TrialTeaser } from './TrialTeaser';

function whyNotBookable({ status, store }) {
  if (status === ItemStatus.SOLD)
    return { title: 'Sold', children: 'A family tried this one and kept it.' };
  if (store.isOwn)
    return {
      title: 'This is your own item',
      children: 'This is how families see it. You cannot book it yourself.',
    };
  if (store.status !== StoreStatus.ACTIVE)
    return {
      title: 'This store is taking a break',
      children: 'Its gear cannot be booked just now.',
    };
  return null;
}

/** A part of the page that the bottom bar can scroll to, through `ref.current.show()`. */
function Anchor({ ref, children }) {
  const view = useRef(null);
  const reveal = useContext(RevealContext);
  useImperativeHandle(ref, () => ({ show: () => reveal(view.current) }));
  const styles = useStyles();
  return (
    <View>
      <View ref={view} collapsable={false} style={styles.anchor} />
      {children}
    </View>
  );
}

export function ItemDetail({ item, dates, trialId }) {
  'use memo';
  const styles = useStyles();
  const navigation = useNavigation();
  const datesAnchor = useRef(null);
  const trialAnchor = useRef(null);
  const [range, setRange] = useState(dates);
  const [pastPhoto, setPastPhoto] = useState(false);
  const obstacle = whyNotBookable(item);
  const rental = useRental([item.id], range, { enabled: !obstacle });
  const inBasket = useBasket((basket) => basket.itemIds.includes(item.id));
  const { store } = item;
  const { chosen } = rental;
  const wholeDates = range?.end ? chosen : null;

  // `range` follows a tap by a moment, in which its old days must not be booked.
  const tapped = useRef(dates);
  const tappedDays = () => freeDays(rental.availability.data, tapped.current);

  function choose(next) {
    tapped.current = next;
    setRange(next);
  }

  function book() {
    const days = tappedDays();
    if (!days) return;
    navigation.navigate('Checkout', {
      itemIds: [item.id],
      ...days,
      ...(trialId && { trial: true, trialId }),
    });
  }

  async function fillBasket(itemIds, days) {
    if (await addToBasket({ storeId: store.id, itemIds, ...days }))
      navigation.navigate('Basket');
  }

  const idle = {
    figure: formatMoneyShort(item.pricePerDayCents, item.currency),
    unit: 'a day',
    caption:
      item.minDays > 1
        ? `At least ${plural(item.minDays, 'day')}`
        : 'Choose your days',
  };

  return (
    <Screen header={false} scroll={false} padded={false}>
      <ScreenScroll
        padded={false}
        aboveBar
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setPastPhoto(nativeEvent.contentOffset.y > PHOTO_HEIGHT / 2)
        }
      >
        <Gallery photos={item.photos} />
        <View style={styles.body}>
          <Summary item={item} />
          {obstacle && <Notice {...obstacle} />}
          {!obstacle && item.trialOffer && (
            <TrialTeaser
              item={item}
              onPress={() => trialAnchor.current.show()}
            />
          )}
          <StorePanel store={store} dates={wholeDates} />
          {!obstacle && (
            <>
              <Anchor ref={datesAnchor}>
                <Section title="Your dates">
                  <RentalDates rental={rental} onChange={choose} />
                </Section>
              </Anchor>
              <Button
                variant="secondary"
                icon="basket-outline"
                label={inBasket ? 'Open the basket' : 'Add to basket'}
                onPress={() => fillBasket([item.id], tappedDays())}
              />
              <Anchor ref={trialAnchor}>
                <TryPanel
                  item={item}
                  quote={rental.current}
                  trialId={trialId}
                />
              </Anchor>
            </>
          )}
          <Verdicts item={item} />
          <Facts item={item} />
          {!obstacle && (
            <OtherGear
              storeId={store.id}
              exceptIds={[item.id]}
              dates={wholeDates}
              onAdd={(otherId) => fillBasket([item.id, otherId], wholeDates)}
            />
          )}
        </View>
      </ScreenScroll>
      <Controls item={item} dates={wholeDates} solid={pastPhoto} />
      <BottomBar>
        {obstacle ? (
          <Stack row>
            {store.isOwn && item.status !== ItemStatus.SOLD ? (
              <>
                <Button
                  grow
                  variant="secondary"
                  label="Calendar"
                  onPress={() =>
                    navigation.navigate('ItemCalendar', { itemId: item.id })
                  }
                />
                <Button
                  grow
                  label="Edit listing"
                  onPress={() =>
                    navigation.navigate('ListingEditor', { itemId: item.id })
                  }
                />
              </>
            ) : (
              <Button
                grow
                label="See the store"
                onPress={() =>
                  navigation.navigate('Store', { storeId: store.id })
                }
              />
            )}
          </Stack>
        ) : (
          <PriceBar rental={rental} idle={idle}>
            {chosen ? (
              <Button
                label="Book"
                needsNetwork
                style={styles.action}
                onPress={book}
              />
            ) : (
              <Button
                label="Choose dates"
                style={styles.action}
                onPress={() => datesAnchor.current.show()}
              />
            )}
          </PriceBar>
        )}
      </BottomBar>
    </Screen>
  );
}
