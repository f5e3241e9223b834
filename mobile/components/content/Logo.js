import { Image } from 'expo-image';

export function Logo({ size }) {
  return (
    <Image alt="" source={require('../../assets/logo.png')} style={{ width: size, height: size }} />
  );
}
