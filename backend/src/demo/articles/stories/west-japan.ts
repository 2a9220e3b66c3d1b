import type { Story } from '../story';

export const kyotoMorning: Story = {
  title: 'Kyoto before breakfast',
  summary:
    'The city that everyone calls crowded is almost empty until eight. Three early walks, and where to eat after them.',
  hero: 'kyoto-torii',
  heroAlt: 'A lone walker climbs through a tunnel of vermilion gates',
  places: ['kyoto', 'nara'],
  daysOld: 1,
  body: async ({ place, figure }) => `
<p>At half past six, the loudest thing at Fushimi Inari is a broom. A shrine attendant is working his way down the steps, a cat is supervising, and the tunnel of gates that will hold a shuffling queue by ten belongs to you. The secret of ${await place('kyoto')} is not a hidden temple. It is an alarm clock.</p>
<h2>First morning: the mountain of gates</h2>
<p>Inari Station is five minutes from Kyoto Station on the JR Nara Line, and the shrine never closes. Most visitors turn back after the first double row of torii. Keep climbing for half an hour to the Yotsutsuji crossroads, where the trees part and the whole south of the city lies below you, still blue.</p>
<p>On the way down, look at the gates again. From this side each one carries the name of the business that paid for it and the date: a mountain of thank-you notes from noodle shops and plumbers.</p>
<h2>Second morning: the eastern hills</h2>
<p>Kiyomizu-dera opens at six. Stand on its wooden stage, built without a nail, then walk down Sannenzaka while the shutters are still closed. You will smell stock simmering behind the lattices long before you see a shopkeeper.</p>
${await figure('kyoto-pagoda', 'A five-storey pagoda above tiled roofs and cherry trees', 'The Yasaka Pagoda, ten minutes downhill from Kiyomizu-dera. People live on these lanes, so keep voices low.')}
<blockquote><p>See one thing early and properly, and the rest of the day can be wasted with a clear conscience.</p></blockquote>
<h2>Third morning: leave town</h2>
<p>Three quarters of an hour south by train, ${await place('nara')} wakes even more slowly. The deer are still grazing instead of bowing for crackers, and the hall of the Great Buddha opens by eight, well before the school coaches arrive.</p>
${await figure('nara-deer', 'A stag and a fawn on the grass in front of a temple hall', 'Nara Park. The deer are wild, and will eat a paper map if offered one.')}
<h2>Then, breakfast</h2>
<ul>
<li><p><strong>Asagayu</strong>, the temple breakfast: rice porridge, pickles and a soft egg. Reserve the day before.</p></li>
<li><p><strong>A kissaten</strong>, an old coffee house. Kyoto loves its bread, and the thick omelette sandwich is the local order.</p></li>
<li><p><strong>Ramen</strong>, if the climb was long. The shops at Takabashi, just east of the station, have a queue by seven.</p></li>
</ul>
<p>Be back at the hotel by eleven, when the buses fill. Nap. Go out again at four.</p>`,
};

export const windowSeat: Story = {
  title: 'Seat E: how to ride the bullet train well',
  summary:
    'Which side has the mountain, when to look up, and why the lunch box should wait until Shin-Yokohama.',
  hero: 'bullet-train',
  heroAlt: 'A white bullet train crosses tea fields below Mount Fuji',
  places: ['osaka', 'kyoto', 'fuji'],
  daysOld: 6,
  body: async ({ place, figure }) => `
<p>The Nozomi covers the 515 kilometres from ${await place('tokyo')} to ${await place('osaka')} in about two and a half hours. It is so smooth that most passengers sleep through one of the great railway journeys. Here is how to stay awake for the right parts.</p>
<h2>Ask for seat E</h2>
<p>Ordinary cars have five seats across, and E is the window on the mountain side in both directions. In the Green Car, with four across, it is D. Winter mornings give the best odds: in summer, Fuji spends most afternoons behind a cloud of its own making.</p>
<h2>A timetable for the window</h2>
<ol>
<li><p><strong>18 minutes.</strong> Shin-Yokohama. Your neighbour has now boarded, so it is safe to lower the table and open the lunch box.</p></li>
<li><p><strong>45 minutes.</strong> Fuji, from foot to summit. The cleanest view is from the long bridge over the Fuji River.</p></li>
<li><p><strong>1 hour.</strong> Tea fields, clipped into green corduroy.</p></li>
<li><p><strong>1 hour 15.</strong> Lake Hamana, with water on both sides of the train.</p></li>
<li><p><strong>2 hours 15.</strong> Just after ${await place('kyoto')}, the pagoda of Toji, on the other side. Seat A has earned something.</p></li>
</ol>
${await figure('fuji', 'Mount Fuji reflected in a lake, framed by cherry blossom', 'The train shows you the south face. The reflection is on the north, at Lake Kawaguchi.')}
<p>If three minutes of mountain is not enough, spend a night at the ${await place('fuji')} and see it at dawn, before the wind ruffles the water.</p>
<h2>Buy lunch before you board</h2>
<p>There is no longer a trolley in the ordinary cars. That is no loss, because an <em>ekiben</em>, the station lunch box, is designed to be eaten cold and is better for it. The regulars' choice is shumai dumplings from Yokohama, with one dried apricot whose place in the meal has been debated for decades.</p>
<h2>About that suitcase</h2>
<p>A bag whose three sides add up to more than 160 cm needs a seat with luggage space, reserved with the ticket. Better still, have the hotel send it ahead and step off with empty hands.</p>
${await figure('osaka-castle', 'A white and green castle keep above cherry trees', 'Journey’s end: Osaka Castle is about half an hour from the platform.')}`,
};

export const miyajimaNight: Story = {
  title: 'Miyajima, after the day trippers leave',
  summary:
    'Most people give the shrine island four hours. Stay the night and you will see both of its tides.',
  hero: 'miyajima',
  heroAlt: 'A great red gate stands in the sea at sunset',
  places: ['hiroshima'],
  daysOld: 17,
  body: async ({ place, figure }) => `
<p>Around five o'clock the island exhales. The oyster grills are scraped down, the shutters rattle along the shopping street, and a long line of people files on to the ferry. Twenty minutes later there is nobody on the sea wall but you and a deer.</p>
<p>A trip to ${await place('hiroshima')} is usually squeezed into a day. The two halves deserve better, and the tide insists on it.</p>
<h2>Plan by the tide table</h2>
<p>The sea here rises and falls by three metres or more, twice a day. At high water, the corridors of Itsukushima Shrine seem to float. Six hours later you can walk across the sand and stand beneath the gate, whose main pillars are whole camphor trunks.</p>
<ul>
<li><p><strong>Above 250 cm:</strong> the shrine is on the water.</p></li>
<li><p><strong>Below 100 cm:</strong> you can reach the gate on foot.</p></li>
</ul>
<p>A day trip gives you one or the other. A night gives you both, and the gate floodlit in between.</p>
${await figure('kaiseki', 'A lacquer tray with sashimi, tempura, rice and soup', 'Few restaurants stay open after dark, so take a room with dinner.')}
<h2>Climb in the morning</h2>
<p>Mount Misen is 535 metres high, and its forest has been left alone for centuries. Walk up from Daisho-in temple in about an hour and a half, or take the ropeway and walk the last thirty minutes. Near the top, a fire said to have been lit by the monk Kukai has been kept burning for twelve hundred years.</p>
<h2>Give the city its own day</h2>
<p>That fire was one of those used to light the Flame of Peace in Hiroshima. A boat runs from the island straight up the river to the Peace Memorial Park. Allow two hours for the museum, and plan nothing for the hour after it. When you are ready, find a counter and watch someone build an okonomiyaki, layer by patient layer.</p>`,
};

export const kyushuEvenings: Story = {
  title: 'Two evenings in Kyushu',
  summary:
    'One on a stool at a Fukuoka food stall, one on a hill above Nagasaki, with ninety minutes of train between them.',
  hero: 'fukuoka-stalls',
  heroAlt: 'Lantern-lit food stalls beside a river at night',
  places: ['fukuoka', 'nagasaki'],
  daysOld: 26,
  body: async ({ place, figure }) => `
<p>At four in the afternoon it is an ordinary pavement. By six, someone has wheeled up a wooden cart and unfolded it into a restaurant with ten seats, a stove and a regular who is already complaining about the baseball. About a hundred of these <em>yatai</em> appear in ${await place('fukuoka')} every evening, and by dawn they have all gone.</p>
<h2>How to be a good guest at a stall</h2>
<ol>
<li><p>Go in twos or threes, and leave the luggage at the hotel.</p></li>
<li><p>Find the price list before you sit. Every licensed stall shows one.</p></li>
<li><p>Order a drink and a dish each. Try small, crisp gyoza, or an omelette rolled round spicy cod roe.</p></li>
<li><p>Move on within the hour. The idea is to visit three.</p></li>
</ol>
<p>The riverside at Nakasu makes the best picture; Tenjin has more locals. Finish with pork-bone ramen, and when the noodles are gone but the soup is not, say <em>kaedama</em>. More will arrive.</p>
<blockquote><p>You sit down beside strangers. It is nearly impossible to stand up beside them.</p></blockquote>
<h2>West, to the harbour</h2>
<p>Next morning take the express from Hakata, cross the platform at Takeo-Onsen to the bullet train, and you are in ${await place('nagasaki')} for lunch. For two centuries this was the one Japanese port open to Dutch and Chinese ships, and the menu remembers: champon noodles, braised pork in soft buns, and a sponge cake left behind still earlier by the Portuguese.</p>
${await figure('nagasaki-harbour', 'A white church above a harbour, with houses climbing the hills', 'Nagasaki is built like a theatre, with the harbour as its stage.')}
<p>Spend the afternoon on the trams, between Dejima and Glover Garden. Then ride the ropeway up Mount Inasa half an hour before sunset. The lights come on from the water upward, street by street, until you cannot tell where the town stops and the stars begin.</p>`,
};
