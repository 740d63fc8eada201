<h2>Reset your password</h2>
<p>Enter this code in Purser. It works for 10 minutes.</p>
<p style="font-size: 28px; font-weight: 700; letter-spacing: 4px">{{ .Token }}</p>
<p>If you did not ask for it, ignore this message and your password stays as it is.</p>
