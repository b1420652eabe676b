import round from 'lodash/round';

export const UNIT_SYSTEMS = ['metric', 'imperial'];
export const KG_PER_LB = 0.45359237;
export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

// `metricFactor` is the size of the unit in the stored unit (kg or cm).
const UNITS = {
  metric: {
    weight: { symbol: 'kg', metricFactor: 1 },
    length: { symbol: 'cm', metricFactor: 1 },
  },
  imperial: {
    weight: { symbol: 'lb', metricFactor: KG_PER_LB },
    length: { symbol: 'in', metricFactor: CM_PER_INCH },
  },
};

/** `dimension` is 'weight' or 'length'; `units` is one of UNIT_SYSTEMS. */
export function getUnitSymbol(dimension, units) {
  return UNITS[units][dimension].symbol;
}

export function convertFromMetric(metricValue, dimension, units) {
  return metricValue / UNITS[units][dimension].metricFactor;
}

export function convertToMetric(displayValue, dimension, units) {
  return displayValue * UNITS[units][dimension].metricFactor;
}

export function convertToFeetAndInches(heightCm) {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

/** Rounds to 0.01 kg, so that floating-point error never decides a comparison with a threshold. */
export function roundWeightKg(weightKg) {
  // Adding 0 turns −0 into 0.
  return round(weightKg, 2) + 0;
}
