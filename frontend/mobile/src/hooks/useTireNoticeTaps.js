import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { onTireNoticeTap } from '@/services/tireNoticeService';

/** Opens Cabin & Tires when the owner taps a tire notification. */
export default function useTireNoticeTaps() {
  const linkTo = useLinkTo();
  useEffect(() => onTireNoticeTap(() => linkTo('/tires')), [linkTo]);
}
