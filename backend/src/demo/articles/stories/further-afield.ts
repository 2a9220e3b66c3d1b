import type { Story } from '../story';

export const firstRyokan: Story = {
  title: 'Your first night at an onsen inn',
  summary:
    'Shoes, robes, towels and a dinner in nine parts: what happens at a ryokan, hour by hour.',
  hero: 'onsen-inn',
  heroAlt: 'Steam rises from a rock pool in front of a lamplit inn',
  places: ['hakone', 'takayama'],
  daysOld: 9,
  body: async ({ place, figure }) => `
<p>A hotel is where you sleep after doing things. A ryokan is the thing. The commonest mistake is to arrive at seven, as you would at a hotel, and find that you have missed half of what you paid for.</p>
<h2>Three o'clock: shoes off</h2>
<p>Step out of your shoes and up on to the floor in one movement. Slippers are for corridors; tatami is for socks. In the room there will be tea and a small sweet. Eat it: it is there so that you don't bathe on an empty stomach.</p>
${await figure('ryokan-room', 'A tatami room with a low table and a view of Mount Fuji', 'No bed? It is in the cupboard, and will be laid out while you are at dinner.')}
<p>Change into the cotton yukata, <strong>left side over right</strong>. You may now wear it everywhere, including the dining room and, in most hot-spring towns, the street.</p>
<h2>Four o'clock: the bath</h2>
<ol>
<li><p>Leave everything in the basket, your phone included. Take only the small towel.</p></li>
<li><p>Sit on a stool, wash, and rinse off every bubble.</p></li>
<li><p>Get in slowly. Keep hair and towel out of the water.</p></li>
<li><p>Get out when your forehead is damp, and drink some water.</p></li>
</ol>
<p>Some inns don't admit tattoos to the shared bath. If that affects you, or you are simply shy, ask for a <em>kashikiri</em>, a bath that you book for yourselves.</p>
<h2>Six o'clock: dinner</h2>
<p>Kaiseki comes in small courses, each cooked a different way and each about the season. When rice and pickles appear, the end is near. The kitchen shops days ahead, so mention allergies when you book.</p>
${await figure('kaiseki', 'Small dishes of sashimi, tempura and simmered vegetables on a tray', 'This is not the whole dinner. Pace yourself.')}
<h2>Where to begin</h2>
<p>${await place('hakone')} is an hour and a half from Tokyo and has springs of almost every kind. For snow on the rocks and beef grilled on a magnolia leaf, go further, to ${await place('takayama')}. Wherever you stay, bathe once more before breakfast. The men's and women's baths are often swapped overnight, so check the curtain.</p>`,
};

export const honoluluOnFoot: Story = {
  title: 'Honolulu without a car',
  summary:
    'You land before you left, and the room isn’t ready. Three days by bus and on foot that put jet lag to work.',
  hero: 'honolulu',
  heroAlt: 'Surfboards on Waikiki beach, with Diamond Head across the bay',
  places: ['honolulu'],
  daysOld: 13,
  body: async ({ place, figure }) => `
<p>The evening flight from Japan crosses the date line and sets you down in ${await place('honolulu')} on the morning of the day that you have just finished. You get to have it again, this time with a beach. The catch is that your body thinks it is three in the morning.</p>
${await figure('airplane', 'An airliner climbs above the clouds, with Mount Fuji behind', 'About seven hours out and nine back. Eat before boarding and sleep through the meal.')}
<h2>Day one: stay upright</h2>
<p>Pack swimming things in your hand luggage, leave the cases with the hotel, and get into the sea. Afterwards walk east to Kapiolani Park with a plate lunch: two scoops of rice, one of macaroni salad, and whatever the person ahead of you ordered. Do not lie down under the banyan tree. Nobody has ever got up again before dark.</p>
<h2>Day two: the crater</h2>
<p>The trail up Diamond Head is little more than a kilometre, by switchbacks, a tunnel and a stair of 99 steps. There is no shade, so go early. Visitors need a reservation, from <a href="https://dlnr.hawaii.gov/dsp/">Hawaii State Parks</a>. On Saturdays, come down to the farmers' market at the college across the road.</p>
<h2>Day three: the city</h2>
<p>Take the bus downtown to Iolani Palace, home of Hawaii's last monarchs, which had electric light before the White House did. Hear the story of Queen Liliuokalani, and the islands will look different for the rest of your stay. Chinatown, with its lei makers, is a ten-minute walk away.</p>
<blockquote><p>The best souvenir is a bus driver's opinion on where to buy poke.</p></blockquote>
<h2>Before you go</h2>
<ul>
<li><p>Apply for your <a href="https://esta.cbp.dhs.gov/">ESTA</a> when you book, on the official site.</p></li>
<li><p>Bring a mineral sunscreen, which is kinder to the reef.</p></li>
<li><p>Keep three metres from turtles, even those that ignore the rule.</p></li>
</ul>
<p>Only a weekend to spare? The water is just as clear in ${await place('okinawa')}, and there is no jet lag at all.</p>`,
};

export const taipeiWeekend: Story = {
  title: 'Taipei in six meals',
  summary: 'A weekend measured from soy milk to night market.',
  hero: 'taipei',
  heroAlt: 'Paper lanterns drift past a tall tower at dusk',
  places: ['taipei'],
  daysOld: -3,
  body: async ({ place }) => `
<p>${await place('taipei')} is four hours from Tokyo and eats about six times a day. A weekend is just long enough to keep up for one of them.</p>
<ol>
<li><p><strong>Seven.</strong> Warm, savoury soy milk, set with vinegar, and a fried dough stick to dip in it.</p></li>
<li><p><strong>Ten.</strong> Oolong on Dihua Street, among the sacks of dried mushrooms.</p></li>
<li><p><strong>Noon.</strong> Soup dumplings. Bite a hole, sip, and only then commit.</p></li>
<li><p><strong>Three.</strong> Tofu pudding with peanuts, or mango ice in summer.</p></li>
<li><p><strong>Six.</strong> Beef noodles, earned by the steps of Elephant Mountain.</p></li>
<li><p><strong>Nine.</strong> A pepper bun from the clay oven at Raohe night market.</p></li>
</ol>
<p>One rule: nothing at all on the metro, not even water. Think of it as the pause between courses.</p>`,
};

export const parisDraft: Story = {
  title: 'Paris, one bridge at a time',
  summary: '',
  hero: 'paris',
  heroAlt: 'The Eiffel Tower above a stone bridge on the Seine',
  places: [],
  daysOld: null,
  body: async () => `
<p>The oldest bridge in Paris is called the New Bridge, which tells you how the city thinks about time. Start there, walk downstream, and cross the river whenever you are offered the chance.</p>
<p>New York is best seen from above and Kyoto from a veranda, but this is a city for leaning on a parapet.</p>`,
};
