export default {
  units: 'R$ %{amount}',
  thousands: 'R$ %{amount}k',
  millions: 'R$ %{amount}M',
};
