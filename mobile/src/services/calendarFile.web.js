export async function openCalendarFile(name, text) {
  const link = document.createElement('a');
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = name;
  link.click();
}
