import { Category } from '../enums';

const must = (label) => ({ label, mustHave: true });
const nice = (label) => ({ label, mustHave: false });

/** What a new trial asks and checks, until the family makes it its own. */
export const STARTERS = {
  [Category.STROLLER]: {
    question: 'Which stroller suits our days?',
    criteria: [
      must('Fits the car'),
      nice('Folds with one hand'),
      nice('Our child sleeps in it'),
      nice('Kerbs and stairs'),
      nice('Handle suits everyone who pushes'),
      nice('Basket takes the shopping'),
    ],
  },
  [Category.COT]: {
    question: 'Which cot does our child sleep well in?',
    criteria: [
      must('Firm mattress with no gaps'),
      must('Fits the room'),
      nice('Our child settles in it'),
      nice('Easy to lift our child out'),
      nice('One person can put it up'),
      nice('Packs small enough to travel'),
    ],
  },
  [Category.CAR_SEAT]: {
    question: 'Which car seat fits our car and our child?',
    criteria: [
      must('Installs firmly in our car'),
      must('Harness fits our child'),
      nice('Leaves room for the front seat'),
      nice('Quick to buckle and tighten'),
      nice('Head stays supported asleep'),
      nice('Easy to move between cars'),
    ],
  },
  [Category.HIGH_CHAIR]: {
    question: 'Which high chair works at our table?',
    criteria: [
      must('Stays steady when our child wriggles'),
      nice('Fits our table'),
      nice('Upright seat with feet supported'),
      nice('Wipes clean in a minute'),
      nice('Easy to get in and out'),
      nice('Stows out of the way'),
    ],
  },
  [Category.CARRIER]: {
    question: 'Which carrier suits us and our child?',
    criteria: [
      must('Face stays visible, chin off the chest'),
      must('Back and shoulders fine after an hour'),
      nice('Goes on without help'),
      nice('Our child settles in it'),
      nice('Fits everyone who carries'),
      nice('Not too warm'),
    ],
  },
  [Category.BOUNCER]: {
    question: 'Which bouncer is our child happy in?',
    criteria: [
      must('Stays steady on our floor'),
      nice('Our child is content in it'),
      nice('Harness is quick to fasten'),
      nice('Light enough to move between rooms'),
      nice('Quiet in use'),
      nice('Cover comes off for washing'),
    ],
  },
  [Category.BATH]: {
    question: 'Which bath makes bath time easier?',
    criteria: [
      must('Does not slip or tip'),
      must('Fits our bathroom'),
      nice('Supports our child well'),
      nice('Kind to our backs'),
      nice('Easy to fill and empty'),
      nice('Dries and stores easily'),
    ],
  },
  [Category.MONITOR]: {
    question: 'Which monitor works in our home?',
    criteria: [
      must('Signal reaches every room'),
      must('Wakes us when it should'),
      nice('Few false alarms'),
      nice('Clear in the dark'),
      nice('Battery lasts the evening'),
      nice('A babysitter can work it'),
    ],
  },
  [Category.GATE]: {
    question: 'Which safety gate fits our home?',
    criteria: [
      must('Fits the opening firmly'),
      must('Our child cannot open it'),
      nice('Opens with one hand'),
      nice('Nothing to trip over'),
      nice('Closes quietly'),
      nice('Leaves the walls unmarked'),
    ],
  },
  [Category.FEEDING]: {
    question: 'What makes feeding easier for us?',
    criteria: [
      must('Every part is easy to clean'),
      nice('Comfortable to use'),
      nice('Saves time at a feed'),
      nice('Quiet enough for the night'),
      nice('No leaks or spills'),
      nice('Easy to take along'),
    ],
  },
  [Category.TOY]: {
    question: 'Which toy does our child come back to?',
    criteria: [
      must('Right for our child’s age'),
      nice('Still played with after three days'),
      nice('Works without a grown-up'),
      nice('We can live with the noise'),
      nice('Stands up to rough play'),
      nice('Quick to tidy away'),
    ],
  },
  [Category.RIDE_ON]: {
    question: 'Which ride-on suits our child?',
    criteria: [
      must('Both feet reach the ground'),
      must('Our child can steer and stop'),
      nice('Our child asks to ride it'),
      nice('Copes with our paths'),
      nice('Light enough to carry home'),
      nice('Has room to grow'),
    ],
  },
  [Category.WALKER]: {
    question: 'Which walker suits our child?',
    criteria: [
      must('Does not tip when pulled on'),
      must('Rolls slowly enough on our floors'),
      nice('Right height for our child'),
      nice('Our child enjoys it'),
      nice('Turns in our rooms'),
      nice('Leaves the floor unmarked'),
    ],
  },
  [Category.OTHER]: {
    question: 'Is this worth buying for us?',
    criteria: [
      must('Feels safe and sturdy'),
      nice('Our child takes to it'),
      nice('We use it most days'),
      nice('Easy to clean'),
      nice('We have room for it'),
    ],
  },
};
