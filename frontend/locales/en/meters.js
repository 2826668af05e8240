export default {
  types: {
    cold_water: 'Cold water',
    hot_water: 'Hot water',
    electricity: 'Electricity',
    electricity_day: 'Electricity, day',
    electricity_night: 'Electricity, night',
  },
  units: { water: 'm³', electricity: 'kWh' },
  hints: {
    missing_separator: 'The decimal point seems to be missing. Red digits go after it.',
    misplaced_separator: 'The decimal point seems to be in the wrong place.',
    extra_digit: 'There seems to be one digit too many.',
    missing_digit: 'A digit seems to be missing.',
    swapped_digits: 'Two digits seem to have changed places.',
    misread_digit: 'One digit may have been misread.',
    swapped_meters: 'This looks like the reading of another meter.',
    rollover: 'The dial seems to have gone past zero. Its count carries on from the previous value.',
    high_use: 'This is much more than usual.',
  },
  errors: {
    invalid_value: 'Enter a number with at most three digits after the point, such as 125.350.',
    below_last: 'The reading can’t be less than the previous one, {{previous}}.',
    above_limit: 'The reading can be at most 10,000 above the previous one, {{previous}}.',
    window_closed: 'Readings for this month are not being taken now. The association can see your value.',
    meter_replaced: 'This meter has been replaced. Enter what the new one shows.',
    meter_retired: 'This meter is no longer in use.',
  },
};
