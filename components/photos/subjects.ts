/** What a photo shows, with the words and the framing guide that help the agent take it. */
export interface PhotoSubject {
  /** The camera's title, and the photo's name for screen readers. */
  name: string;
  hint: string;
  /** Width divided by height of the framing guide. */
  aspectRatio: number;
  isOval?: boolean;
}

const ID_CARD_ASPECT_RATIO = 85.6 / 54;
const ID_HINT = 'Lay it flat, with all four corners showing';

export const PHOTO_SUBJECTS = {
  idFront: { name: 'Front of the ID', hint: ID_HINT, aspectRatio: ID_CARD_ASPECT_RATIO },
  idBack: { name: 'Back of the ID', hint: ID_HINT, aspectRatio: ID_CARD_ASPECT_RATIO },
  customer: {
    name: 'Customer photo',
    hint: 'Face the camera, in good light',
    aspectRatio: 3 / 4,
    isOval: true,
  },
  shop: { name: 'Shop photo', hint: 'Include the sign and the entrance', aspectRatio: 4 / 3 },
  document: { name: 'Loan document', hint: 'One page at a time, flat and sharp', aspectRatio: 210 / 297 },
} satisfies Record<string, PhotoSubject>;
