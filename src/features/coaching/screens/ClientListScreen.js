export const ClientListScreen = () => null;
