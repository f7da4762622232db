/** The code in the last text that went to `phone`. */
export async function codeSentTo({ providers }, phone) {
  const [{ body }] = await providers.feed.latest({ channel: 'sms', to: phone, limit: 1 });
  return body.match(/\d{6}/)[0];
}

export const otherThan = (code) => (code === '000000' ? '000001' : '000000');
