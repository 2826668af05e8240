export const buildingKeys = {
  all: ['building'],
  apartments: (filter) => ['building', 'apartments', filter],
  apartment: (id) => ['building', 'apartment', id],
  staff: ['building', 'staff'],
  reach: ['building', 'reach'],
};
