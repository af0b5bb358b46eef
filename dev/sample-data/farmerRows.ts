import type { ConsultancyStatus, Language, VisitStatus } from '@/domain/records';

import type { MemberKey } from './ops';

export interface FarmerRow {
  name: string;
  longName: string;
  village: string;
  crop: 'Pomegranate' | 'Grape' | 'Guava' | 'डाळिंब' | 'द्राक्ष';
  acres: number | null;
  creator: MemberKey;
  /** Today's day number in the current cycle. A negative one makes the cycle planned. */
  dayNumber?: number;
  pastCycleCount?: number;
  /** The consultancy's fee in rupees. Without one the farmer has no consultancy. */
  fee?: number;
  visitsIncluded?: number;
  consultancyStatus?: ConsultancyStatus;
  /** Days since the latest of the regular done visits. */
  lastVisitAge?: number;
  otherVisits?: [dayOffset: number, time: string, status: VisitStatus][];
  hasPhotos?: boolean;
  sharedWith?: MemberKey;
  plotName?: string;
  /** The key of the farmer's first plot. */
  firstPlot?: string;
  language?: Language;
  notes?: string;
  hasNoPhone?: boolean;
  isArchived?: boolean;
}

// prettier-ignore
export const FARMER_ROWS = {
  ramesh: { name: 'Ramesh Patil', longName: 'रमेशचंद्र विश्वनाथराव पाटील-देशमुख', village: 'Sangola', crop: 'Pomegranate', acres: 4.5, creator: 'admin', dayNumber: 42, pastCycleCount: 2, fee: 27000, visitsIncluded: 12, lastVisitAge: 3, otherVisits: [[0, '10:30', 'planned'], [12, '10:00', 'planned']], hasPhotos: true, sharedWith: 'consultant', language: 'mr', notes: 'Bhagwa variety, 6 years old. Prefers a call after 6 pm.' },
  sunita: { name: 'Sunita More', longName: 'सुनीताबाई ज्ञानेश्वरराव मोरे-पाटील', village: 'Atpadi', crop: 'Pomegranate', acres: 6, creator: 'admin', dayNumber: 9, pastCycleCount: 1, fee: 36000, visitsIncluded: 12, lastVisitAge: 8, otherVisits: [[0, '13:00', 'planned']] },
  balu: { name: 'Balu Gaikwad', longName: 'बाळासाहेब आप्पासाहेब गायकवाड-सरकार', village: 'Mohol', crop: 'Pomegranate', acres: 2, creator: 'admin', dayNumber: 17, fee: 12000, visitsIncluded: 8, lastVisitAge: 12, otherVisits: [[0, '08:00', 'done'], [7, '09:00', 'planned']] },
  anita: { name: 'Anita Shinde', longName: 'Anitadevi Chandrashekhar Shinde-Nimbalkar', village: 'Jat', crop: 'Grape', acres: 3, creator: 'admin', dayNumber: 88, pastCycleCount: 1, fee: 18000, visitsIncluded: 10, lastVisitAge: 19, hasPhotos: true, sharedWith: 'consultant', notes: 'Thompson Seedless, for export.' },
  vitthal: { name: 'Vitthal Kale', longName: 'विठ्ठलराव पांडुरंगराव काळे-इनामदार', village: 'Malshiras', crop: 'Pomegranate', acres: 8, creator: 'admin', dayNumber: 61, fee: 48000, visitsIncluded: 4, lastVisitAge: 9 },
  tukaram: { name: 'Tukaram Deshmukh', longName: 'तुकाराम हणमंतराव देशमुख-माळशिरसकर', village: 'Indapur', crop: 'Guava', acres: 1.5, creator: 'admin', dayNumber: 130, lastVisitAge: 6, otherVisits: [[3, '11:00', 'planned']] },
  dattatray: { name: 'Dattatray Mane', longName: 'दत्तात्रय श्रीमंतराव माने-जहागीरदार', village: 'Mangalwedha', crop: 'Pomegranate', acres: 3, creator: 'admin', dayNumber: 74, fee: 18000, visitsIncluded: 10, lastVisitAge: 4, otherVisits: [[5, '09:30', 'planned']], plotName: 'Well plot' },
  dattatraySecondPlot: { name: 'Dattatray Mane', longName: 'दत्तात्रय श्रीमंतराव माने-जहागीरदार', village: 'Mangalwedha', crop: 'Grape', acres: 1.75, creator: 'admin', dayNumber: 33, lastVisitAge: 4, plotName: 'Canal plot', firstPlot: 'dattatray' },
  kavita: { name: 'Kavita Bhosale', longName: 'कविताताई राजेंद्रसिंह भोसले-घोरपडे', village: 'Pandharpur', crop: 'Pomegranate', acres: 2.5, creator: 'admin', dayNumber: -12, fee: 15000, visitsIncluded: 10, consultancyStatus: 'draft', otherVisits: [[2, '16:00', 'planned']] },
  mahadev: { name: 'Mahadev Kolekar', longName: 'महादेव बिरुदेव कोळेकर-वाघमोडे', village: 'Sangola', crop: 'Pomegranate', acres: null, creator: 'admin', hasNoPhone: true },
  shankar: { name: 'Shankar Lavate', longName: 'शंकरराव सिद्धनाथ लवटे-बंडगर', village: 'Sangola', crop: 'Pomegranate', acres: 5, creator: 'admin', dayNumber: 168, fee: 30000, lastVisitAge: 5, otherVisits: [[-2, '15:00', 'cancelled'], [9, '08:30', 'planned']] },
  popat: { name: 'Popat Salunkhe', longName: 'पोपटराव निवृत्तीनाथ साळुंखे-पाटील', village: 'Karmala', crop: 'Pomegranate', acres: 3, creator: 'admin', pastCycleCount: 1, fee: 18000, consultancyStatus: 'completed', isArchived: true, notes: 'Removed the orchard after the last harvest.' },
  ganesh: { name: 'गणेश जाधव', longName: 'गणेशप्रसाद लक्ष्मीकांत जाधव-नाईकनवरे', village: 'पंढरपूर', crop: 'डाळिंब', acres: 5, creator: 'consultant', dayNumber: 35, fee: 30000, visitsIncluded: 12, lastVisitAge: 5, otherVisits: [[1, '09:00', 'planned']], hasPhotos: true, language: 'mr' },
  kiran: { name: 'किरण शिंदे', longName: 'किरणकुमार संभाजीराव शिंदे-म्हैसाळकर', village: 'तासगाव', crop: 'द्राक्ष', acres: 4, creator: 'consultant', dayNumber: 96, fee: 24000, visitsIncluded: 14, lastVisitAge: 7, otherVisits: [[1, '11:30', 'planned']], language: 'mr' },
  laxman: { name: 'लक्ष्मण पवार', longName: 'लक्ष्मणराव त्र्यंबकेश्वर पवार-सूर्यवंशी', village: 'सांगोला', crop: 'डाळिंब', acres: 2.25, creator: 'consultant', dayNumber: 112, fee: 13500, visitsIncluded: 10, lastVisitAge: 24, language: 'mr' },
  suresh: { name: 'Suresh Chavan', longName: 'Sureshchandra Bhagwantrao Chavan-Deshmukh', village: 'Tasgaon', crop: 'Grape', acres: 7, creator: 'consultant', dayNumber: 57, pastCycleCount: 1, fee: 42000, visitsIncluded: 14, lastVisitAge: 10, otherVisits: [[0, '15:30', 'planned']], sharedWith: 'colleague' },
  nanda: { name: 'Nanda Sawant', longName: 'नंदाबाई हरिश्चंद्र सावंत-खानविलकर', village: 'Kavathe Mahankal', crop: 'Grape', acres: 2, creator: 'consultant', dayNumber: 24, fee: 12000, visitsIncluded: 8, lastVisitAge: 11, otherVisits: [[-1, '10:00', 'planned']] },
  prakash: { name: 'Prakash Mali', longName: 'प्रकाशराव सावतामहाराज माळी-बनसोडे', village: 'Miraj', crop: 'Grape', acres: 3.5, creator: 'consultant', dayNumber: 104, fee: 21000, visitsIncluded: 12, lastVisitAge: 2, otherVisits: [[8, '10:30', 'planned']] },
  yashwant: { name: 'Yashwant Kadam', longName: 'यशवंतराव मल्हारराव कदम-बांडे', village: 'Palus', crop: 'Grape', acres: 1, creator: 'consultant', fee: 6000, consultancyStatus: 'cancelled', isArchived: true },
  salim: { name: 'Salim Mulani', longName: 'Mohammad Salim Abdulrazzak Mulani-Inamdar', village: 'Barshi', crop: 'Grape', acres: 4, creator: 'colleague', dayNumber: 69, fee: 24000, visitsIncluded: 12, lastVisitAge: 6, otherVisits: [[4, '09:00', 'planned']], language: 'hi' },
  mangal: { name: 'मंगल यादव', longName: 'मंगलाताई श्रीकृष्ण यादव-कुर्डूवाडीकर', village: 'माढा', crop: 'डाळिंब', acres: 3, creator: 'colleague', dayNumber: 146, fee: 18000, visitsIncluded: 12, lastVisitAge: 13, otherVisits: [[2, '10:00', 'planned']], language: 'mr' },
  basavraj: { name: 'Basavraj Birajdar', longName: 'Basavraj Mallikarjunappa Birajdar-Hiremath', village: 'Akkalkot', crop: 'Pomegranate', acres: 12, creator: 'colleague', dayNumber: 53, fee: 60000, visitsIncluded: 16, lastVisitAge: 1, otherVisits: [[14, '09:30', 'planned']], language: 'en' },
  rohini: { name: 'Rohini Jagtap', longName: 'रोहिणीताई पुरुषोत्तम जगताप-शिरोळे', village: 'Madha', crop: 'Pomegranate', acres: 2, creator: 'colleague', dayNumber: 28, fee: 12000, visitsIncluded: 8, lastVisitAge: 3, otherVisits: [[6, '12:00', 'planned']] },
  navnath: { name: 'Navnath Bandgar', longName: 'नवनाथ मच्छिंद्रनाथ बंडगर-शेंडगे', village: 'Atpadi', crop: 'Pomegranate', acres: 3.5, creator: 'colleague', dayNumber: 82, fee: 21000, visitsIncluded: 10, lastVisitAge: 8, otherVisits: [[10, '08:30', 'planned']] },
  jyoti: { name: 'Jyoti Khot', longName: 'ज्योतिर्मयी अण्णासाहेब खोत-चौगुले', village: 'Walwa', crop: 'Grape', acres: 1.5, creator: 'colleague', pastCycleCount: 1 },
} satisfies Record<string, FarmerRow>;

export type FarmerKey = keyof typeof FARMER_ROWS;
