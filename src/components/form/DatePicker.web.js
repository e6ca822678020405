/** The phone's picker draws nothing in a browser, where dates are typed. */
export default function DatePicker() {
  return null;
}
