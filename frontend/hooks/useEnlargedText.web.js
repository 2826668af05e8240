/** In a browser the root font size does it. */
export const useEnlargedText = () => null;
