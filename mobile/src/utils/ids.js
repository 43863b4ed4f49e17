import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Hermes has no global `crypto`, so the random bytes are handed in. */
export const newId = () => v4({ random: getRandomBytes(16) });
