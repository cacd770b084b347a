export const KG_PER_LB = 0.45359237;
export const M_PER_KM = 1000;
export const M_PER_MI = 1609.344;
