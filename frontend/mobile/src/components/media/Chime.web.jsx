import chime from '@/assets/sounds/chime.wav';

export default function Chime() {
  return <audio autoPlay src={chime} />;
}
