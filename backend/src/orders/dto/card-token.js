import { Field, text } from '../../common/validation/fields';

const token = text({ max: 200 });
const CARD_NUMBER = /^(\d[ -]?){12,19}$/;

/** A card number sent by mistake is refused before anything can store it. */
export const CardToken = () =>
  Field(
    {
      ...token,
      fault: (value) =>
        token.fault(value) ||
        (CARD_NUMBER.test(value) &&
          "Send the gateway's token for the card, never its number."),
    },
    { description: "The gateway's token for a card." },
  );
