// Every step is also spoken: run `npm run build:audio` after changing one.
export const FIRST_AID_TOPICS = {
  drowning: {
    title: 'Drowning and CPR',
    steps: [
      'Stop the propeller. Reach out to them, or throw something that floats.',
      'Get them out and onto a firm, flat surface. If they do not respond, call for help now.',
      'Check their breathing. Gasping is not breathing. If they are not breathing normally, tilt the head back, lift the chin and give 2 breaths.',
      'Push hard on the centre of the chest 30 times, 100 to 120 a minute. Go 5 centimetres deep, or a third of the chest for a child. Then give 2 breaths, and repeat. If you cannot give breaths, keep pushing.',
      'If a defibrillator arrives, dry the chest and do what it says. If they vomit, roll them to clear the mouth, then carry on. Do not press the belly or try to drain water.',
      'Once they are breathing, lay them on their side and keep them warm. Get them to hospital, even if they seem well.',
    ],
  },
  hypothermia: {
    title: 'Hypothermia',
    steps: [
      'Lift them out of the water lying flat. Handle them gently, and do not let them walk.',
      'Call for help if they are confused or drowsy, or have stopped shivering.',
      'Get them out of the wind and spray first. Then take off their wet clothes.',
      'Put something dry underneath them. Cover the head, and wrap them against the wind.',
      'Wrap something warm in cloth and hold it to the chest and armpits. Do not rub them, warm the limbs first, or use a hot shower.',
      'Give a warm, sweet drink only if they are fully alert. Never give alcohol.',
      'If they do not respond, check for breathing for up to a minute. If they are breathing, lay them on their side and keep checking. If not, start CPR.',
    ],
  },
  bleeding: {
    title: 'Bleeding',
    steps: [
      'Press hard on the wound, and keep pressing. Raising the limb is not enough. Do not pull out anything that is stuck in it.',
      'Call for help, or have someone call while you press.',
      'If bleeding from an arm or leg could kill, put a tourniquet 5 to 7 centimetres above the wound, never on a joint.',
      'Tighten the tourniquet until the bleeding stops. Note the time. Do not loosen it.',
      'In the groin or armpit, where a tourniquet cannot go, pack the wound with cloth and press hard.',
      'Lay them down and keep them warm until help comes.',
    ],
  },
  fractures: {
    title: 'Fractures',
    steps: [
      'Call for help at once if bone is showing, if the limb is pale or blue, or if the thigh, pelvis, neck or back is hurt.',
      'If the neck or back is hurt, do not move them unless they are in danger.',
      'Stop any bleeding, and cover open wounds.',
      'Splint the limb as you found it. Do not straighten it. Pad the splint, and run it past the joints above and below.',
      'Keep checking colour and feeling beyond the splint.',
      'Wrap a cold pack in cloth and hold it on for up to 20 minutes.',
    ],
  },
  heat: {
    title: 'Heat illness',
    steps: [
      'Move them into shade, and take off extra clothes.',
      'Confusion, a seizure or collapse means heatstroke. Call for help now.',
      'For heatstroke, cool them at once. Soak them with buckets of cold water and fan them until they think clearly.',
      'Never put a confused person over the side, or give them a drink. Do not give fever medicine.',
      'If they are fully alert, let them rest and sip water or a sports drink.',
    ],
  },
  jellyfish: {
    title: 'Jellyfish sting',
    steps: [
      'Get them out of the water. Do not rub the sting.',
      'Call for help for trouble breathing, chest pain or collapse, or a sting on the face or over a large area. If they do not respond and are not breathing normally, start CPR.',
      'In tropical waters with box jellyfish, pour vinegar on for 30 seconds and call for help. Anywhere else, rinse with seawater.',
      'Lift the tentacles off without touching them with bare hands. Use no fresh water until they are off.',
      'Soak the sting for 20 minutes or more in water as hot as is comfortable, at most 45 degrees Celsius. Do not use urine or a tight bandage.',
    ],
  },
} as const;

export type FirstAidTopic = keyof typeof FIRST_AID_TOPICS;

/** The whole 30-and-2 cycle is one step, so that nobody has to tap while pushing. */
export const CPR_STEP = { topic: 'drowning', step: 4 } as const;

/** Steps count from 1. */
export function clipName(topic: string, step: number): string {
  return `${topic}_${step}`;
}

/** What each clip says. */
export const FIRST_AID_CLIPS = Object.fromEntries(
  Object.entries(FIRST_AID_TOPICS).flatMap(([topic, { steps }]) =>
    steps.map((text, index) => [clipName(topic, index + 1), text]),
  ),
);
