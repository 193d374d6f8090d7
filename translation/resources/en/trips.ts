export const trips = {
  rentals: {
    oneSize: 'One size',
  },
} as const;
