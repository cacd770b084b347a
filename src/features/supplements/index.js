export const SupplementChecklist = () => null;
export const SupplementsLink = () => null;
