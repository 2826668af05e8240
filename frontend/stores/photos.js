import { create } from 'zustand';

const usePickers = create(() => ({}));

export const setPreparing = (pickerId, isPreparing) => usePickers.setState({ [pickerId]: isPreparing });

/** Whether that picker is still re-encoding a photo. A form that is sent meanwhile would go without it. */
export const usePreparingPhoto = (pickerId) => usePickers((pickers) => Boolean(pickers[pickerId]));
