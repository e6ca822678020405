// NativeWind's classes are compiled by Metro, and change only the layout.
export default {};
