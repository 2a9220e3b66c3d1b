import type { Story } from '../story';
import { honoluluOnFoot } from './further-afield';
import { kanazawaRain, otaruWinter } from './in-japanese';
import { kyotoMorning, kyushuEvenings } from './west-japan';

/** A translation has its original's cover, places and date. */
function translationOf(
  original: Story,
  words: Pick<Story, 'title' | 'summary' | 'heroAlt' | 'body'>,
): Story {
  const { hero, places, daysOld } = original;
  return { ...words, hero, places, daysOld, translates: original };
}

export const kyotoMorningJa: Story = translationOf(kyotoMorning, {
  title: '朝ごはん前の京都',
  summary:
    '混んでいると評判の町も、八時までは静かです。早起きの散歩を三つと、そのあとの朝ごはん。',
  heroAlt: '朱色の鳥居のトンネルを、ひとりのぼっていく人',
  body: async ({ place, figure }) => `
<p>朝六時半の伏見稲荷で、いちばん大きな音は竹ぼうきです。十時には行列になる鳥居の道も、いまは貸し切り。${await place('kyoto')}を静かに歩くのに必要なのは、穴場の情報ではなく目覚まし時計です。</p>
<h2>一日目の朝は、鳥居の山へ</h2>
<p>京都駅からJR奈良線で五分。多くの人が千本鳥居で引き返しますが、もう三十分のぼって四ツ辻まで行きましょう。木立が途切れ、まだ青い町の南半分が眼下に広がります。帰り道には、鳥居の裏に刻まれた奉納者の名前にも目をとめてみてください。</p>
<h2>二日目の朝は、東山</h2>
<p>清水寺の開門は六時。舞台に立ったあとは、店が開く前の<ruby>産寧坂<rt>さんねいざか</rt></ruby>を下ります。人の姿より先に、格子の奥からだしの香りが届きます。</p>
${await figure('kyoto-pagoda', '瓦屋根と桜の上にそびえる五重塔', '八坂の塔。暮らしのある路地なので、話し声は控えめに。')}
<blockquote><p>朝のうちにひとつ、ちゃんと見る。あとの一日は、心おきなくのんびりできます。</p></blockquote>
<h2>三日目の朝は、町の外へ</h2>
<p>電車で四十五分の${await place('nara')}は、もっとゆっくり目を覚まします。鹿はせんべいをねだらず草を食み、大仏殿は修学旅行のバスが着く前に開きます。</p>
<h2>それから、朝ごはん</h2>
<ul>
<li><p><strong>朝がゆ。</strong>漬物と半熟卵を添えて。前日までに予約を。</p></li>
<li><p><strong>喫茶店。</strong>京都はパンの町。厚焼きの玉子サンドが定番です。</p></li>
<li><p><strong>ラーメン。</strong>駅の東の「たかばし」には、七時から列ができます。</p></li>
</ul>
<p>バスが混みだす十一時には宿へ戻って、ひと眠り。次に出かけるのは、四時ごろで十分です。</p>`,
});

export const honoluluOnFootJa: Story = translationOf(honoluluOnFoot, {
  title: '車を借りないホノルル',
  summary:
    '着いたのは、出発した日の朝。部屋はまだ空いていません。バスと徒歩で、時差を味方にする三日間。',
  heroAlt: 'ワイキキの浜に並ぶサーフボードと、湾の向こうのダイヤモンドヘッド',
  body: async ({ place, figure }) => `
<p>夜に日本を発つと、${await place('honolulu')}に着くのは同じ日の朝。終えたばかりの一日を、今度はビーチつきでやり直せます。ただし体のほうは、まだ夜中の三時のつもりです。</p>
${await figure('airplane', '富士山を背に、雲の上へのぼる旅客機', '行きは約七時間。夕食は搭乗前にすませて、機内では眠りましょう。')}
<h2>一日目は、横にならない</h2>
<p>水着は手荷物に。スーツケースをホテルに預けたら、まず海へ入ります。そのあとはプレートランチを買って、カピオラニ公園へ。木陰で寝ころぶのだけは我慢してください。次に目を開けると夕方です。</p>
<h2>二日目は、火口の上へ</h2>
<p>ダイヤモンドヘッドの登山道は片道一キロあまり。日陰がないので、朝早くにのぼります。旅行者は<a href="https://dlnr.hawaii.gov/dsp/">ハワイ州立公園のサイト</a>で予約が必要です。土曜日なら、帰りにふもとの朝市へ。</p>
<h2>三日目は、町へ</h2>
<p>バスでダウンタウンのイオラニ宮殿へ。最後の女王リリウオカラニの物語を聞くと、残りの滞在で島の見え方が変わります。レイの店が並ぶチャイナタウンまでは、歩いて十分です。</p>
<h2>出発の前に</h2>
<ul>
<li><p><a href="https://esta.cbp.dhs.gov/">ESTA</a>は、予約と同時に公式サイトで申請を。</p></li>
<li><p>日焼け止めは、サンゴにやさしいものを。</p></li>
<li><p>ウミガメからは三メートル離れて。向こうが寄ってきても、です。</p></li>
</ul>
<p>休みが週末しかないなら、${await place('okinawa')}へ。海は同じくらい澄んでいて、時差はありません。</p>`,
});

export const kyushuEveningsJa: Story = translationOf(kyushuEvenings, {
  title: '屋台の夜と、坂の町の夜',
  summary:
    'ひと晩は福岡の屋台で、もうひと晩は長崎の山の上で。あいだは列車で一時間半です。',
  heroAlt: '夜の川沿いに、提灯をともして並ぶ屋台',
  body: async ({ place, figure }) => `
<p>午後四時には、ただの歩道でした。六時になると十席の店が組み上がり、常連さんがもう野球の愚痴をこぼしています。${await place('fukuoka')}には毎晩およそ百軒の屋台があらわれ、夜明けには一軒も残っていません。</p>
<h2>屋台でいい客になるには</h2>
<ol>
<li><p>二、三人で。大きな荷物はホテルに置いて。</p></li>
<li><p>座る前に、品書きの値段を確かめる。</p></li>
<li><p>ひとり一杯と一品を。ひと口餃子か、明太玉子焼きがおすすめです。</p></li>
<li><p>一時間で席をゆずる。三軒まわるのが楽しみ方です。</p></li>
</ol>
<blockquote><p>知らない人の隣に座って、知らない人のまま帰るのはむずかしい。</p></blockquote>
<h2>西へ、港の町へ</h2>
<p>翌朝は博多から特急に乗り、武雄温泉で向かいのホームの新幹線へ。お昼には${await place('nagasaki')}です。ちゃんぽん、角煮まんじゅう、カステラ。海の向こうと付き合ってきた歴史が、そのまま品書きに残っています。</p>
${await figure('nagasaki-harbour', '港を見下ろす白い教会と、斜面をのぼる家並み', '港を舞台に、家々が客席のように並びます。')}
<p>午後は路面電車で出島とグラバー園へ。日没の三十分前になったら、ロープウェイで<ruby>稲佐山<rt>いなさやま</rt></ruby>にのぼりましょう。灯りは海ぎわから坂の上へとともってゆき、やがて星との境目がわからなくなります。</p>`,
});

export const kanazawaRainEn: Story = translationOf(kanazawaRain, {
  title: 'Kanazawa is better wet',
  summary:
    '“Forget your lunch, but never your umbrella,” they say here. Two days among black tiles and moss.',
  heroAlt:
    'A two-legged stone lantern by a pond, and a pine roped against the snow',
  body: async ({ place, figure }) => `
<p>A row of umbrellas in the forecast is usually bad news. If you are going to ${await place('kanazawa')}, allow yourself to be pleased. The black roofs shine, the moss swells, and lamplight from the lattices pools on the paving. Even the station's glass dome is meant as an umbrella, held out to whoever has just arrived.</p>
<h2>Day one: from eave to eave</h2>
<p>Start under the arcades of Omicho Market. If the queue for seafood bowls is long, duck into an <em>oden</em> shop and let the steam thaw your fingers. Then cross the river to the Higashi teahouse district, whose fine lattices hide the room from the street but not the street from the room. Take an upstairs seat, order roasted twig tea and watch the umbrellas pass.</p>
${await figure('kaiseki', 'A tray of sashimi, tempura and simmered dishes', 'At dinner, look for jibuni: duck in a thick broth, with wasabi stirred in.')}
<blockquote><p>In sunshine you look at the view. In rain you look at what is near.</p></blockquote>
<h2>Day two: the garden, first thing</h2>
<p>Kenrokuen lets early risers in before its usual hours, when the only sound is rain on the pond. From November the pines are roped against the heavy snow, and look as though they have put up umbrellas of their own.</p>
<h3>What to bring</h3>
<ul>
<li><p><strong>Waterproof shoes.</strong> In winter, the streets spray water to melt the snow.</p></li>
<li><p><strong>Spare socks.</strong> Teahouses and samurai houses are entered without shoes.</p></li>
<li><p><strong>A gap in the plan.</strong> The shop that you shelter in is usually the best.</p></li>
</ul>
<p>With one more night, take the bus through Shirakawa-go to ${await place('takayama')}. Up there, the rain turns to snow.</p>`,
});

export const otaruWinterEn: Story = translationOf(otaruWinter, {
  title: 'To snowy Otaru, on the sea side of the train',
  summary:
    'Forty minutes from Sapporo, and a day planned backwards from the moment that the gas lamps are lit.',
  heroAlt: 'Warehouse lights reflected in a canal on a snowy night',
  body: async ({ place, figure }) => `
<p>On the train west from ${await place('sapporo')}, sit on the right. After twenty minutes of suburbs, just as you have stopped looking, the Sea of Japan fills the window. The line runs along the very edge of the surf, between lead-grey water and a white shore, all the way to ${await place('otaru')}.</p>
<h2>Get off one stop early</h2>
<p>The town is built on a slope, and from Minami-Otaru it is downhill all the way. Warm up in the glass workshops and music-box shops as you go: fifteen minutes outside to fifteen inside is the right ratio. The stone warehouses and solemn banks were paid for by herring and coal.</p>
<h2>Twenty blue minutes</h2>
<p>In midwinter the sun sets just after four. For a little while, snow, sky and water are all the same blue, and then the gas lamps come on, one by one. Be on Asakusa Bridge ten minutes beforehand.</p>
<h2>How not to fall over</h2>
<ol>
<li><p>Take short steps, on the whole of your foot.</p></li>
<li><p>Never hurry on a zebra crossing or in a shop doorway.</p></li>
<li><p>Hands go in gloves, not in pockets.</p></li>
</ol>
${await figure('sapporo-snow', 'A red-roofed clock tower in the snow', 'Sapporo’s clock tower still strikes every hour.')}
<p>Go back to the city for miso ramen, and next day take the bus to Jozankei for a bath with snow falling on your head. Winter delays trains and flights, so leave your last day loose.</p>`,
});
