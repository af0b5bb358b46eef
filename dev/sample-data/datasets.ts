/** What differs between the everyday sample clinic and the one that stresses layouts. */
export interface Dataset {
  clinic: { name: string; address: string; billPrefix: string; upiId: string };
  hasLongNames: boolean;
  /** Multiplies every amount. */
  amountFactor: number;
}

export const TYPICAL_DATASET: Dataset = {
  clinic: {
    name: 'Green Valley Agri Clinic',
    address: 'Market Yard Road, Sangola',
    billPrefix: 'GV-',
    upiId: 'clinic@example',
  },
  hasLongNames: false,
  amountFactor: 1,
};

export const LONG_NAMES_DATASET: Dataset = {
  clinic: {
    name: 'श्री सिद्धेश्वर कृषी सल्ला व फळबाग चिकित्सा केंद्र',
    address: 'गाळा क्र. 14, कृषी उत्पन्न बाजार समिती आवार, पंढरपूर रोड, सांगोला, जि. सोलापूर',
    billPrefix: 'SSKSK/SGL/',
    upiId: 'siddheshwar.krushi.salla.kendra@example',
  },
  hasLongNames: true,
  amountFactor: 111,
};

export function formatAmount(dataset: Dataset, rupees: number): string {
  return `${rupees * dataset.amountFactor}.00`;
}
