import { DetailsStep } from './DetailsStep.js';
import { LocationStep } from './LocationStep.js';
import { PhotosStep } from './PhotosStep.js';
import { PriceStep } from './PriceStep.js';

export const STEPS = [
  {
    label: 'Location',
    heading: 'Where is your spot?',
    fieldNames: ['address', 'position'],
    Fields: LocationStep,
  },
  {
    label: 'Photos',
    heading: 'Show drivers the spot',
    fieldNames: ['photos', 'title'],
    Fields: PhotosStep,
  },
  {
    label: 'Price',
    heading: 'Set your price and hours',
    fieldNames: ['price', 'availability'],
    Fields: PriceStep,
  },
  {
    label: 'Details',
    heading: 'What should drivers know?',
    fieldNames: ['rules', 'instructions'],
    Fields: DetailsStep,
  },
];
