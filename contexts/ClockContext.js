import { createContext } from 'react';

export const NowContext = createContext(null);
export const TodayContext = createContext(null);
