<p>Kode masuk Regu Anda / Your Regu sign-in code:</p>
<h1>{{ .Token }}</h1>
<p>Jangan berikan kode ini kepada siapa pun. / Do not share this code with anyone.</p>
