import type { Schemas } from '@vieiro/common/api/types';
import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudMoonRain from 'lucide-react-native/icons/cloud-moon-rain';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Cloudy from 'lucide-react-native/icons/cloudy';
import Haze from 'lucide-react-native/icons/haze';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';

type WeatherSymbol = Schemas['CurrentWeather']['symbol'];

const ICONS: Record<WeatherSymbol, { day: LucideIcon; night?: LucideIcon }> = {
  clear: { day: Sun, night: Moon },
  high_clouds: { day: CloudSun, night: CloudMoon },
  partly_cloudy: { day: CloudSun, night: CloudMoon },
  cloudy: { day: Cloud },
  overcast: { day: Cloudy },
  fog: { day: CloudFog },
  mist: { day: CloudFog },
  haze: { day: Haze },
  drizzle: { day: CloudDrizzle },
  light_rain: { day: CloudDrizzle },
  rain: { day: CloudRain },
  light_showers: { day: CloudSunRain, night: CloudMoonRain },
  showers: { day: CloudRain },
  thunderstorm: { day: CloudLightning },
  snow: { day: CloudSnow },
  sleet: { day: CloudSnow },
  hail: { day: CloudHail },
  unknown: { day: CircleDashed },
};

interface WeatherIconProps {
  symbol: WeatherSymbol;
  isNight?: boolean;
  size: number;
  color: string;
}

export function WeatherIcon({ symbol, isNight, size, color }: WeatherIconProps): ReactNode {
  // A newer server may send a symbol that this version lacks.
  const { day, night = day } = ICONS[symbol] ?? ICONS.unknown;
  const Icon = isNight ? night : day;
  return <Icon size={size} color={color} />;
}
