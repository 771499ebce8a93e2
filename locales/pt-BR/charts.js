export default {
  units: 'R$ %{amount}',
  thousands: 'R$ %{amount} mil',
  millions: 'R$ %{amount} mi',
};
